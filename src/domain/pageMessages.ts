/** A webpage posts this and an address to ask for that address, as a link to a new window would. */
export const OPEN_REQUEST = 'open:';
