import attentionArt from '../../../assets/svg/cry-reason-attention.svg';
import colicArt from '../../../assets/svg/cry-reason-colic.svg';
import discomfortArt from '../../../assets/svg/cry-reason-discomfort.svg';
import hungerArt from '../../../assets/svg/cry-reason-hunger.svg';
import tiredArt from '../../../assets/svg/cry-reason-tired.svg';
import type {CryReason} from '../../../domain/cry/types';
import {entryColors} from '../../../theme';

export const REASON_APPEARANCE: Record<CryReason, {art: string; color: string}> = {
  hunger: {art: hungerArt, color: entryColors.feed},
  tired: {art: tiredArt, color: entryColors.sleep},
  discomfort: {art: discomfortArt, color: entryColors.diaper},
  colic: {art: colicArt, color: entryColors.solids},
  attention: {art: attentionArt, color: entryColors.temperature},
};
