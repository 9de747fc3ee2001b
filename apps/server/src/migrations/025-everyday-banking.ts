export default String.raw`
`;
