import {
  Badge as ThemedBadge,
  BadgeText,
} from '@gluestack-ui/themed/build/components/Badge';
import { memo, type ComponentType, type PropsWithChildren } from 'react';
import type { CountryStatus } from '../../domain/status';

const Frame = ThemedBadge as ComponentType<
  PropsWithChildren<{ tone: CountryStatus }>
>;

export const Badge = memo((props: { label: string; tone: CountryStatus }) => (
  <Frame tone={props.tone}>
    <BadgeText>{props.label}</BadgeText>
  </Frame>
));
