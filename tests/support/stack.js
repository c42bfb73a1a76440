import { getPorts } from '../../dev/settings.js';
import { connectToStack, getTestPortOffset } from '../../dev/stack/environment.js';

export const ports = getPorts(getTestPortOffset());

/** The server's own services on the test stack, for fixtures and for calling handlers directly. */
export const services = connectToStack(ports);
export const { database } = services;
