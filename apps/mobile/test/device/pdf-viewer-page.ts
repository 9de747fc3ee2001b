/** Metro gives an asset as a number. The page itself runs in the browser tests. */
export default 1;
