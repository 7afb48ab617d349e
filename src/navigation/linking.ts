import type { LinkingOptions } from '@react-navigation/native';
import type { StackRoutes } from '../types/routes';

/** Only the browser has addresses. */
export const linking: LinkingOptions<StackRoutes> | undefined = undefined;
