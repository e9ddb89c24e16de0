import type { ComponentProps, ReactNode } from 'react';
import { AfterFirstScreen } from '../../loading/AfterFirstScreen';
import { laterPart } from '../../loading/laterPart';

const PackCard = laterPart('PackCard');

/** For the two screens that open the app, which must not wait for the networking code. */
export function LazyPackCard(props: ComponentProps<typeof PackCard>): ReactNode {
  return (
    <AfterFirstScreen>
      <PackCard {...props} />
    </AfterFirstScreen>
  );
}
