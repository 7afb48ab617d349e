import { Card as ThemedCard } from '@gluestack-ui/themed/build/components/Card';
import type { ComponentType } from 'react';
import type { ViewProps } from 'react-native';

/** A bordered surface. Its look is in theme/gluestackConfig. */
export const Card = ThemedCard as unknown as ComponentType<ViewProps>;
