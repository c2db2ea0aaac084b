import type { ComponentType } from 'react';
import { ContentFields } from '#src/components/adForm/ContentFields';
import { ExchangeFields } from '#src/components/adForm/ExchangeFields';
import type { FormProps } from '#src/components/adForm/formProps';
import { GameFields } from '#src/components/adForm/GameFields';
import { HandoverFields } from '#src/components/adForm/HandoverFields';
import type { Section } from '#src/utils/drafts/adForm';
import type { Catalogue } from '#src/utils/text/keys';
import { ConditionStep } from './ConditionStep';
import { PreviewStep } from './PreviewStep';
import { PriceStep } from './PriceStep';

interface Step {
  name: keyof Catalogue['wizardPage']['step'];
  Fields: ComponentType<FormProps>;
  section?: Section;
  /** The server's errors for these fields are shown on this step. */
  fields: string[];
}

export const STEPS: Step[] = [
  {
    name: 'game',
    Fields: GameFields,
    section: 'game',
    fields: ['gameId', 'platformId', 'edition'],
  },
  {
    name: 'condition',
    Fields: ConditionStep,
    section: 'condition',
    fields: ['condition', 'region', 'hasManual', 'ageRating'],
  },
  {
    name: 'price',
    Fields: PriceStep,
    section: 'price',
    fields: ['price', 'minOffer'],
  },
  {
    name: 'exchange',
    Fields: ExchangeFields,
    section: 'exchange',
    fields: ['exchangeGameId', 'exchangePlatformId', 'topUpAmount', 'topUpPayer'],
  },
  {
    name: 'handover',
    Fields: HandoverFields,
    section: 'handover',
    fields: ['inPerson', 'deliveryCost', 'placeId'],
  },
  {
    name: 'photos',
    Fields: ContentFields,
    section: 'content',
    fields: ['description', 'photos'],
  },
  { name: 'preview', Fields: PreviewStep, fields: [] },
];
