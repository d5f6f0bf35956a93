import type { Highlight } from '../../../helpers/wheel/highlight';
import type { WheelLayout } from '../../../helpers/wheel/layout';

export type LayerProps = { layout: WheelLayout; highlight: Highlight | null };
