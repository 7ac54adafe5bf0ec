/** The password of every coach that server/dev/seed creates. */
export const SEED_PASSWORD = "amical-dev";
