/** 500 m south of Tebet. */
export const DISTANT_COORDINATES = { lat: -6.2307, lng: 106.8543 };
