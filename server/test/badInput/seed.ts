/** Fixed, so that a run is repeatable. PROPERTY_SEED and PROPERTY_RUN_COUNT explore further. */
export const propertyOptions = {
  seed: Number(process.env.PROPERTY_SEED ?? 1),
  numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? 25),
};
