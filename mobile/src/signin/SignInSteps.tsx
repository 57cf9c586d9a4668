import { useState, type ReactNode } from 'react';
import { CodeStep } from './CodeStep';
import { WelcomeStep } from './WelcomeStep';

export function SignInSteps({ invited = false }: { invited?: boolean }): ReactNode {
  const [email, setEmail] = useState('');
  const [sent, setSent] = useState(false);
  if (sent) return <CodeStep email={email} onBack={() => setSent(false)} />;
  return <WelcomeStep invited={invited} email={email} onEmail={setEmail} onSent={() => setSent(true)} />;
}
