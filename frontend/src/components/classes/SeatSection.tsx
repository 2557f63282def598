import { SeatRow } from './SeatRow';
import type { RosterSeat } from '../../api/generated';
import { RowGroup, Section } from '../ui';

export function SeatSection({ title, seats }: { title: string; seats: RosterSeat[] }) {
  if (seats.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <RowGroup>
        {seats.map((seat) => (
          <SeatRow key={seat.id} seat={seat} />
        ))}
      </RowGroup>
    </Section>
  );
}
