import type { ComponentType } from 'react';
import type { Section } from '../../../utils/state/adForm';
import { ConditionStep } from './ConditionStep';
import { ContentStep } from './ContentStep';
import { ExchangeStep } from './ExchangeStep';
import { GameStep } from './GameStep';
import { HandoverStep } from './HandoverStep';
import { PreviewStep } from './PreviewStep';
import { PriceStep } from './PriceStep';
import type { StepProps } from './stepProps';

interface Step {
  name: string;
  question: string;
  Fields: ComponentType<StepProps>;
  section?: Section;
  /** The server's errors for these fields are shown on this step. */
  fields: string[];
}

export const STEPS: Step[] = [
  {
    name: 'Game',
    question: 'Which game are you selling?',
    Fields: GameStep,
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
    Fields: ExchangeStep,
    section: 'exchange',
    fields: ['exchangeGameId', 'exchangePlatformId', 'topUpAmount', 'topUpPayer'],
  },
  {
    name: 'Handover',
    question: 'How will you hand it over?',
    Fields: HandoverStep,
    section: 'handover',
    fields: ['inPerson', 'deliveryCost', 'placeId'],
  },
  {
    name: 'Photos',
    question: 'Show your copy',
    Fields: ContentStep,
    section: 'content',
    fields: ['description', 'photos'],
  },
  { name: 'Preview', question: 'This is what buyers will see', Fields: PreviewStep, fields: [] },
];
