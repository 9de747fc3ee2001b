/** The build draws the real one from the bank's mark and color. */
export default 1;
