export const canPullToRefresh: boolean = false;
