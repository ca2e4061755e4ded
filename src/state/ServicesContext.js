import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** The device, as the entry point handed it in. */
export const useServices = () => useContext(ServicesContext);
