import type { ComponentType } from 'react';
import { ContentFields } from '#src/components/adForm/ContentFields';
import { ExchangeFields } from '#src/components/adForm/ExchangeFields';
import type { FormProps } from '#src/components/adForm/formProps';
import { GameFields } from '#src/components/adForm/GameFields';
import { HandoverFields } from '#src/components/adForm/HandoverFields';
import type { Section } from '#src/utils/drafts/adForm';
import { ConditionStep } from './ConditionStep';
import { PreviewStep } from './PreviewStep';
import { PriceStep } from './PriceStep';

interface Step {
  name: string;
  question: string;
  Fields: ComponentType<FormProps>;
  section?: Section;
  /** The server's errors for these fields are shown on this step. */
  fields: string[];
}

export const STEPS: Step[] = [
  {
    name: 'Game',
    question: 'Which game are you selling?',
    Fields: GameFields,
    section: 'game',
    fields: ['gameId', 'platformId', 'edition'],
  },
  {
    name: 'Condition',
    question: 'What condition is it in?',
    Fields: ConditionStep,
    section: 'condition',
    fields: ['condition'],
  },
  {
    name: 'Price',
    question: 'What do you want for it?',
    Fields: PriceStep,
    section: 'price',
    fields: ['price', 'minOffer'],
  },
  {
    name: 'Exchange',
    question: 'Would you swap it?',
    Fields: ExchangeFields,
    section: 'exchange',
    fields: ['exchangeGameId', 'exchangePlatformId', 'topUpAmount', 'topUpPayer'],
  },
  {
    name: 'Handover',
    question: 'How will you hand it over?',
    Fields: HandoverFields,
    section: 'handover',
    fields: ['inPerson', 'deliveryCost', 'placeId'],
  },
  {
    name: 'Photos',
    question: 'Show your copy',
    Fields: ContentFields,
    section: 'content',
    fields: ['description', 'photos'],
  },
  { name: 'Preview', question: 'This is what buyers will see', Fields: PreviewStep, fields: [] },
];
