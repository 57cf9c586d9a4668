import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { HeadphonesIcon } from 'phosphor-react-native/src/icons/Headphones';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ApiError, unreachable } from '@/api/errors';
import { Button, IconButton } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Badge, Chip, ChoiceChip } from '@/ui/Chip';
import { confirm } from '@/ui/confirm';
import { DateField } from '@/ui/DateField';
import { EmptyState } from '@/ui/EmptyState';
import { Face, PracticeMark } from '@/ui/Face';
import { Field } from '@/ui/Field';
import { CheckRow, ChoiceRow, ListGroup, Row, SwitchRow } from '@/ui/List';
import { Notice } from '@/ui/Notice';
import { ProgressBar } from '@/ui/ProgressBar';
import { ErrorState, Loading } from '@/ui/QueryState';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { toast } from '@/ui/toast';

const LONG_NAME = 'Sample Maximiliana Featherstonehaugh-Cholmondeley';

/** Every shared piece and screen state on one page, for development builds. */
export function CatalogueScreen(): ReactNode {
  const [on, setOn] = useState(true);
  const [date, setDate] = useState('');
  const [text, setText] = useState('');
  const [sheetOpen, setSheetOpen] = useState(false);
  const say = (): void => toast('Sample toast', { tone: 'success' });
  const ask = (): void =>
    void confirm({
      title: 'Sample question?',
      message: 'Its consequence.',
      confirmLabel: 'Remove',
      destructive: true,
    });

  return (
    <Screen
      title="Catalogue"
      subtitle="Sample content"
      footer={<Button label="Open a sheet" onPress={() => setSheetOpen(true)} />}
    >
      <Card>
        <Text variant="title">Title</Text>
        <Text variant="heading">Heading</Text>
        <Text>Body text</Text>
        <Text variant="detail">Detail text</Text>
        <View className="flex-row flex-wrap items-center gap-2">
          <Chip label="Confirmed" tone="success" icon={CheckIcon} />
          <Chip label="Due" tone="warning" />
          <Chip label="Missed" tone="danger" />
          <Chip label="Waiting" tone="accent" />
          <Chip label="Past" />
          <Badge count={3} />
        </View>
        <ProgressBar value={0.6} label="Listened" />
      </Card>
      <View className="flex-row flex-wrap items-center gap-2">
        <Button label="Toast" icon={BellIcon} onPress={say} />
        <Button label="Secondary" variant="secondary" onPress={say} />
        <Button label="Ask" variant="dangerSoft" small onPress={ask} />
        <Button label="Ghost" variant="ghost" small onPress={say} />
        <Button label="Busy" busy small onPress={say} />
        <IconButton label="Play" icon={PlayIcon} variant="primary" filled onPress={say} />
        <ChoiceChip label="On" selected={on} onPress={() => setOn(true)} />
        <ChoiceChip label="Off" selected={!on} onPress={() => setOn(false)} />
      </View>
      <ListGroup title="Rows" footnote="A footnote.">
        <Row title={LONG_NAME} detail="A person" leading={<Face name={LONG_NAME} />} onPress={say} />
        <Row title="Sample Practice" leading={<PracticeMark name="Sample Practice" />} value="Value" />
        <SwitchRow title="Switch" icon={BellIcon} value={on} onChange={setOn} />
        <CheckRow title="Check" value={on} onChange={setOn} />
        <ChoiceRow title="Choice" selected={on} onPress={() => setOn(!on)} />
      </ListGroup>
      <Field label="Field" value={text} onChangeText={setText} placeholder="Placeholder" hint="A hint." />
      <Field label="Long field" multiline value={text} onChangeText={setText} error="An error." />
      <DateField label="Date" value={date} onChange={setDate} />
      <Notice title="Notice" message="Something worth knowing." tone="warning" />
      <Section title="States">
        <Loading />
        <EmptyState icon={HeadphonesIcon} title="Nothing yet" message="What to do next." />
        <ErrorState error={unreachable()} onRetry={say} />
        <ErrorState
          error={new ApiError(403, { code: 'sample', message: 'The server’s reason.' })}
          onRetry={say}
        />
      </Section>
      <Sheet open={sheetOpen} onClose={() => setSheetOpen(false)} title="Sheet">
        <Field label="Field in a sheet" value={text} onChangeText={setText} />
        <Button label="Ask from a sheet" onPress={ask} />
      </Sheet>
    </Screen>
  );
}
