import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import tinycolor from 'tinycolor2';

import { ColorSlider } from './ColorSlider';
import { Card } from '../../ui';

/** Each channel runs from 0 to 1. */
interface Channels {
  hue: number;
  saturation: number;
  shade: number;
}

function formatColor({ hue, saturation, shade }: Channels): string {
  return tinycolor.fromRatio({ h: hue, s: saturation, l: shade }).toHexString().toUpperCase();
}

function parseColor(color: string): Channels {
  const { h, s, l } = tinycolor(color).toHsl();
  return { hue: h / 360, saturation: s, shade: l };
}

/** Reaches any color with three sliders. */
export function ColorMixer({ color, onChange }: { color: string; onChange(color: string): void }) {
  const { t } = useTranslation();
  // A gray has no hue, so the sliders keep their own positions until a swatch replaces the color.
  const [mixedChannels, setMixedChannels] = useState(() => parseColor(color));
  const channels = formatColor(mixedChannels) === color ? mixedChannels : parseColor(color);

  function renderSlider(channel: keyof Channels, trackChannels = channels) {
    return (
      <ColorSlider
        label={t(`business.brand.channels.${channel}`)}
        value={channels[channel]}
        getColor={(value) => formatColor({ ...trackChannels, [channel]: value })}
        onChange={(value) => {
          const newChannels = { ...channels, [channel]: value };
          setMixedChannels(newChannels);
          onChange(formatColor(newChannels));
        }}
      />
    );
  }

  return (
    <Card>
      {renderSlider('hue', { hue: 0, saturation: 0.85, shade: 0.5 })}
      {renderSlider('saturation')}
      {renderSlider('shade')}
    </Card>
  );
}
