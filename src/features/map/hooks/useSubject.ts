import { useEffect, useRef } from 'react';
import {
  cameraFor,
  type Stage,
  type Subject,
} from '../../../domain/map/framing';
import type { Land } from '../../../domain/map/lands';
import type { Moves } from './useMoves';

/**
 * Flies to each new subject, brings a newly stamped country into view, and keeps the
 * view when the stage changes, as in a rotation.
 */
export function useSubject(
  subject: Subject | null,
  earned: Land | null,
  stage: Stage,
  moves: Moves,
) {
  const shown = useRef({ subject, stage, earned: null as Land | null });
  useEffect(() => {
    const before = shown.current;
    shown.current = { subject, stage, earned };
    const framed = subject && cameraFor(subject, stage);
    if (framed && subject !== before.subject) {
      moves.flyTo(framed);
    } else if (stage !== before.stage) {
      moves.refit(framed);
    }
    if (earned && earned !== before.earned) {
      moves.reveal(earned);
    }
  }, [subject, earned, stage, moves]);
}
