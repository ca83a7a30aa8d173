import { Fragment, type ReactNode } from "react";

import { Divider } from "@/components/Divider";
import { PHOTO_COLUMN_COUNT, PhotoGrid } from "@/screens/shared/PhotoGrid";

import { AnswerRow } from "./AnswerRow";
import type { SummaryProps } from "./summaryProps";

const TEXT_SAMPLE_COUNT = 3;

export function TextSamples({ field }: SummaryProps): ReactNode {
  return field.samples.slice(0, TEXT_SAMPLE_COUNT).map((answer) => (
    <Fragment key={answer.id}>
      <Divider />
      <AnswerRow answer={answer} valueType="text" preview />
    </Fragment>
  ));
}

export function PhotoSamples({ field }: SummaryProps): ReactNode {
  const photoUrls = field.samples.flatMap(({ value }) => (Array.isArray(value) ? value : []));
  return <PhotoGrid title={field.label} photoUrls={photoUrls.slice(0, PHOTO_COLUMN_COUNT)} />;
}
