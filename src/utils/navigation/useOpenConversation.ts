import { useCallback } from 'react';
import { type Topic, useOpenConversationMutation } from '#src/utils/api/conversations';
import { apiError } from '#src/utils/api/http';
import { toastError } from '#src/utils/device/toast';
import { useAppNavigation } from './routes';

/** Shows the one conversation about an ad or an offer, which the server starts if need be. */
export function useOpenConversation(): { open: (topic: Topic) => Promise<void>; busy: boolean } {
  const navigation = useAppNavigation();
  const [openConversation, { isLoading }] = useOpenConversationMutation();
  const open = useCallback(
    async (topic: Topic): Promise<void> => {
      const { data, error } = await openConversation(topic);
      if (!data) toastError(apiError(error).message);
      // A slow answer must not pull the member away from where they have gone since.
      else if (navigation.isFocused()) navigation.navigate('Conversation', { id: data.id });
    },
    [navigation, openConversation],
  );
  return { open, busy: isLoading };
}
