import { useState, type ReactElement } from 'react';
import { ControlPanel } from './control-panel.component';
import { OptionGroup } from './option-group.component';

const STANDARD_SCREEN_SIZE = { width: 390, height: 844 };

const SCREEN_SIZE_OPTIONS = [
  { value: STANDARD_SCREEN_SIZE, label: 'Standard' },
  { value: { width: 360, height: 640 }, label: 'Small' },
];

export function DesktopPage(): ReactElement {
  const [screenSize, setScreenSize] = useState(STANDARD_SCREEN_SIZE);

  return (
    <main className="desktop-page">
      {/* In an iframe, window dimensions and modals have the size of the phone's screen. */}
      <div className="phone-frame">
        <iframe title="Phone" src="/" style={screenSize} />
      </div>
      <aside>
        <header>
          <img src="/icon.svg" alt="" />
          <h1>Kilopost preview</h1>
          <a href="/" target="_blank" rel="noopener">
            Open another phone
          </a>
        </header>
        <ControlPanel />
        <OptionGroup
          title="Screen size"
          options={SCREEN_SIZE_OPTIONS}
          value={screenSize}
          onChange={setScreenSize}
        />
      </aside>
    </main>
  );
}
