import { getAuth, type User } from 'firebase/auth';
import { useEffect, useState } from 'react';

/** Returns undefined until the stored sign-in has been read, and null when signed out. */
export function useCurrentUser(): User | null | undefined {
  const [user, setUser] = useState<User | null | undefined>(getAuth().currentUser ?? undefined);
  useEffect(() => getAuth().onAuthStateChanged(setUser), []);
  return user;
}
