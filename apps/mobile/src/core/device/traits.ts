export const canPullToRefresh: boolean = true;
