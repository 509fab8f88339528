export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

const values = new Map();

function validateKey(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`expo-secure-store refuses the key "${key}".`);
  return key;
}

export const getItemAsync = jest.fn(async (key) => values.get(validateKey(key)) ?? null);
export const setItemAsync = jest.fn(async (key, value) => void values.set(validateKey(key), value));
export const deleteItemAsync = jest.fn(async (key) => void values.delete(validateKey(key)));
