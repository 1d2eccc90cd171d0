// For a wider search: FAULT_SEED=7 FAULT_RUN_FACTOR=10 npx jest --testTimeout 600000 test/faults
export const SEED = Number(process.env.FAULT_SEED ?? 20270112);

/** Multiplies the number of seeded cases of each test. */
export const RUN_FACTOR = Number(process.env.FAULT_RUN_FACTOR ?? 1);
