import { createContext } from 'react';

/** True inside a tab that is mounted while another tab is selected. */
export const IsTabHiddenContext = createContext(false);
