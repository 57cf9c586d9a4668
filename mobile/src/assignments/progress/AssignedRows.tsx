import type { Assignment } from '@hypno/contract/assignments/schemas';
import { isRunning } from '@hypno/contract/assignments/status';
import { useState, type ReactNode } from 'react';
import { Row } from '@/ui/List';
import { Text } from '@/ui/Text';
import { AssignmentMark } from '../AssignmentMark';
import { describeSchedule } from '../wording';
import { AssignmentSheet } from './AssignmentSheet';
import { describeStanding, percentDone } from './standing';

/** A client's assignments as their practitioner sees them. Each opens its details and actions. */
export function AssignedRows({ assignments, today }: { assignments: Assignment[]; today: string }): ReactNode {
  const [openId, setOpenId] = useState<string>();
  const open = assignments.find(({ id }) => id === openId);
  return (
    <>
      {assignments.map((assignment) => (
        <Row
          key={assignment.id}
          title={assignment.title}
          detail={describeStanding(assignment, today)}
          leading={<AssignmentMark item={assignment} percent={percentDone(assignment, today)} done={assignment.status === 'completed'} />}
          onPress={() => setOpenId(assignment.id)}
        >
          {isRunning(assignment) && <Text variant="small">{describeSchedule(assignment, today)}</Text>}
        </Row>
      ))}
      {open && <AssignmentSheet assignment={open} today={today} onClose={() => setOpenId(undefined)} />}
    </>
  );
}
