import { createStore } from 'zustand/vanilla';

/** A browser without internet reports offline, although it reaches the backend on loopback. */
export const browserNetwork = createStore(() => ({ isOnline: true }));
