import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { controls } from '../controls';
import { Choice, Section, Switch } from './parts';

const ANSWERS = { unasked: 'Not asked yet', granted: 'Granted', denied: 'Denied' };
const PERMISSIONS = [
  ['locationPermission', 'Location'],
  ['cameraPermission', 'Camera'],
  ['microphonePermission', 'Microphone'],
  ['notificationPermission', 'Notifications'],
] as const;
const MISSING_PARTS = {
  dialler: 'No dialler',
  voice: 'No speaking voice',
  recogniser: 'No speech recogniser',
  playServices: 'No Play services',
};

export function PhoneSection(): ReactNode {
  const phone = useStore(controls);
  return (
    <Section title="Phone">
      <Switch
        label="Airplane mode"
        on={!phone.online}
        onChange={(on) => controls.setState({ online: !on })}
      />
      <Switch
        label="Storage full"
        on={phone.storageFull}
        onChange={(storageFull) => controls.setState({ storageFull })}
      />
      {Object.entries(MISSING_PARTS).map(([part, label]) => (
        <Switch
          key={part}
          label={label}
          on={phone.missing.includes(part)}
          onChange={(on) =>
            controls.setState({
              missing: on ? [...phone.missing, part] : phone.missing.filter((each) => each !== part),
            })
          }
        />
      ))}
      {PERMISSIONS.map(([name, label]) => (
        <Choice
          key={name}
          label={label}
          value={phone[name]}
          options={ANSWERS}
          onChange={(answer) => controls.setState({ [name]: answer })}
        />
      ))}
    </Section>
  );
}
