import type { CSSProperties, ReactElement } from 'react';

const shown: CSSProperties = {
  display: 'flex',
  flexDirection: 'column',
  flex: 1,
  minHeight: 0,
};
const hidden: CSSProperties = { ...shown, contentVisibility: 'hidden' };

/** Keeps a covered screen's layout and scroll position, but not in sight or in the keyboard's reach. */
export function Cover(props: {
  focused: boolean;
  inSight: boolean;
  children: ReactElement;
}) {
  const { focused, inSight, children } = props;
  return (
    <div inert={inSight && !focused} style={inSight ? shown : hidden}>
      {children}
    </div>
  );
}
