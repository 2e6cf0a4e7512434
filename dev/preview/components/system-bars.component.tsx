import { toVietnamTime } from '@kilopost/domain';
import { useEffect, useState, type ReactElement } from 'react';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePhoneSettings } from '../phone-settings.store';
import { showSystemDialog } from '../system-dialog.store';

const CLOCK_INTERVAL_MS = 1000;
const HOME_INDICATOR_WIDTH = 120;

// The origin of these paths is the middle of the status bar's right edge.
const SIGNAL_PATH = 'M-72 2h3v4h-3zm4.5-2.5h3v6.5h-3zm4.5-2.5h3v9h-3zm4.5-3h3v12h-3z';
const AIRPLANE_PATH =
  'M-55 0q0-1.4-2-1.4h-4l-4-6h-1.7l2 6h-3.8l-1.4-2h-1.3l.9 3.4-.9 3.4h1.3l1.4-2h3.8l-2 6h1.7l4-6h4q2 0 2-1.4z';
const BATTERY_PATH = 'M-45-6h17q3 0 3 3v6q0 3-3 3h-17q-3 0-3-3v-6q0-3 3-3zm21 4q3 2 0 4z';

export function SystemBars(): ReactElement {
  const { width, height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const { isAirplaneModeOn } = usePhoneSettings();
  const [timeText, setTimeText] = useState(() => toVietnamTime(new Date()));

  useEffect(() => {
    const timer = setInterval(() => setTimeText(toVietnamTime(new Date())), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <>
      <svg className="system-bars" width={width} height={height} aria-hidden>
        <text x={26} y={insets.top / 2 + 5} fontSize={14} fontWeight={600}>
          {timeText}
        </text>
        <path
          d={BATTERY_PATH + (isAirplaneModeOn ? AIRPLANE_PATH : SIGNAL_PATH)}
          transform={`translate(${width} ${insets.top / 2})`}
        />
        <rect
          x={(width - HOME_INDICATOR_WIDTH) / 2}
          y={height - 11}
          width={HOME_INDICATOR_WIDTH}
          height={4}
          rx={2}
        />
      </svg>
      <button
        className="status-bar-button"
        title="Phone settings"
        style={{ height: insets.top }}
        onClick={() => showSystemDialog({ kind: 'settings' })}
      />
    </>
  );
}
