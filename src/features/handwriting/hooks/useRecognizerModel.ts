import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { SURNAMES } from '@/catalog/surnames';
import { useServices } from '@/platform/ServicesContext';

// eslint-disable-next-line import/no-restricted-paths -- The model is an asset, committed beside its training script.
import modelAsset from '../../../../scripts/handwriting/recognizer.bin';
import { decodeModel, type RecognizerModel } from '../domain/model';

export function useRecognizerModel(): UseQueryResult<RecognizerModel> {
  const { assets } = useServices();
  return useQuery({
    queryKey: ['recognizerModel'],
    queryFn: async () =>
      decodeModel(
        await assets.readBytes(modelAsset),
        SURNAMES.flatMap(({ hanzi, traditional }) => [hanzi, traditional]),
      ),
  });
}
