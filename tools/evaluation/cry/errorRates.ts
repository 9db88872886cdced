import {mean} from 'd3-array';
import type {ClipAnalysis} from '../../../src/domain/cry/types';
import {CRY_CATEGORY} from './loadClips';

export type Detection = {category: string} & Pick<ClipAnalysis, 'isCryDetected'>;

/** Rates are in percent, and NaN when a class that they need has no clip. */
export type ErrorRates = {
  cryCount: number;
  negativeCount: number;
  recall: number;
  falsePositiveRate: number;
  balancedError: number;
};

function computeDetectionRate(detections: Detection[]): number {
  return mean(detections, detection => (detection.isCryDetected ? 100 : 0)) ?? NaN;
}

export function computeErrorRates(detections: Detection[]): ErrorRates {
  const cries = detections.filter(detection => detection.category === CRY_CATEGORY);
  const negatives = detections.filter(detection => detection.category !== CRY_CATEGORY);
  const recall = computeDetectionRate(cries);
  const falsePositiveRate = computeDetectionRate(negatives);
  return {
    cryCount: cries.length,
    negativeCount: negatives.length,
    recall,
    falsePositiveRate,
    balancedError: (100 - recall + falsePositiveRate) / 2,
  };
}
