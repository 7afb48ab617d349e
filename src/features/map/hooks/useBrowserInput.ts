import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { Moves } from './useMoves';

/** A phone has no wheel. */
export function useBrowserInput(_map: RefObject<View | null>, _moves: Moves) {}
