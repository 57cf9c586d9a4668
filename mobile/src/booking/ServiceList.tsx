import type { Service } from '@hypno/contract/booking/services';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import type { ReactNode } from 'react';
import { EmptyState } from '@/ui/EmptyState';
import { ListGroup, Row } from '@/ui/List';
import { serviceInWords } from './wording';

interface ServiceListProps {
  services: Service[];
  onPick: (service: Service) => void;
  /** What to do when there are none. */
  advice: string;
}

export function ServiceList({ services, onPick, advice }: ServiceListProps): ReactNode {
  if (services.length === 0)
    return <EmptyState icon={CalendarBlankIcon} title="Nothing to book yet" message={advice} />;
  return (
    <ListGroup title="Kind of session">
      {services.map((service) => (
        <Row
          key={service.id}
          title={service.name}
          detail={serviceInWords(service)}
          onPress={() => onPick(service)}
        />
      ))}
    </ListGroup>
  );
}
