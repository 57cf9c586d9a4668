/** What a `changed` event can name. It carries no records: the device asks again for what it shows. */
export type Topic =
  | 'practices'
  | 'clients'
  | 'booking'
  | 'payments'
  | 'call'
  | 'notes'
  | 'assignments'
  | 'forms'
  | 'reflections'
  | 'messages'
  | 'settings';
