/** The backend forgets an install that has not been seen for this long, as the privacy page says. */
export const IDLE_INSTALL_DAYS = 90;
