export default String.raw``;
