/** The real one draws nothing until its font has loaded. */
export default () => null;
