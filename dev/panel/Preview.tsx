import { useReducer, type ReactNode } from 'react';
import { apiUrl } from '../apiUrl';
import { ClockSection } from './ClockSection';
import { FlagSection } from './FlagSection';
import { PhoneSection } from './PhoneSection';
import { PositionSection } from './PositionSection';
import './preview.css';
import { ServicesSection } from './ServicesSection';

async function reinstall(): Promise<void> {
  localStorage.clear();
  for (const { name = '' } of await indexedDB.databases()) indexedDB.deleteDatabase(name);
  location.reload();
}

export function Preview(): ReactNode {
  const [launch, restart] = useReducer((count: number) => count + 1, 0);
  return (
    <main className="preview">
      <iframe key={launch} title="Periyol on a phone" src="/?bare" />
      <aside aria-label="Development panel">
        <header>
          <h1>Periyol preview</h1>
          <p>
            <strong>Live data is simulated.</strong> Flags, weather, rates, translations and AI answers come
            from stand-ins, unless .env names a real service. Offers are samples.
          </p>
          <div className="buttons">
            <button onClick={restart}>Restart app</button>
            <button onClick={() => void reinstall()}>Fresh install</button>
            <a href={`${apiUrl}/admin/`} target="_blank" rel="noreferrer">
              Back office
            </a>
            <a href="/?bare">App without the frame</a>
          </div>
        </header>
        <div className="sections">
          <ClockSection />
          <FlagSection />
          <PositionSection />
          <PhoneSection />
          <ServicesSection />
        </div>
      </aside>
    </main>
  );
}
