import type { Tour } from '@spokeway/core/api/generated';
import { getFactsLine, getKindLine } from '@spokeway/core/tours/tourTexts';
import type { ComponentProps, PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailHeading } from '../common/DetailHeading';
import { Paragraphs } from '../common/Paragraphs';
import { Row, Stack } from '../common/Stack';
import { Text } from '../common/Text';
import { RouteFigures } from '../route/RouteFigures';
import { AverageRating } from './Rating';

interface TourSummaryProps extends Pick<
  ComponentProps<typeof DetailHeading>,
  'heading' | 'actions'
> {
  tour: Tour;
}

/** A tour's title, author, rating, figures and description. `children` precede the description. */
export function TourSummary({
  tour,
  children,
  ...headingProps
}: PropsWithChildren<TourSummaryProps>) {
  const { t } = useTranslation();
  return (
    <Stack>
      <DetailHeading overline={getKindLine(t, tour)} title={tour.title} {...headingProps}>
        <Row>
          <AverageRating rating={tour.rating} />
          <Text size="label" isMuted>
            {getFactsLine(t, tour)}
          </Text>
        </Row>
      </DetailHeading>
      <RouteFigures route={tour} />
      {children}
      <Paragraphs text={tour.description} />
    </Stack>
  );
}
