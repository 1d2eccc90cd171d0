const MODULUS = 2147483647;

/** Returns a function that yields the same numbers from -1 to 1 for the same positive integer `seed`. */
export function createRandom(seed) {
  // The Park–Miller generator. Squaring the seed decorrelates consecutive seeds.
  let state = (seed * seed * 7919) % MODULUS || 1;
  return function getRandom() {
    state = (state * 48271) % MODULUS;
    return (state / MODULUS) * 2 - 1;
  };
}
