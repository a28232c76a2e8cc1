/** Jakarta. The client and the server must name the same region. */
export const FUNCTIONS_REGION = "asia-southeast2";
