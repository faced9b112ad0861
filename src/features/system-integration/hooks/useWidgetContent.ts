import { useEffect, useState } from 'react';

import type { WidgetContent, WidgetName } from '@/platform/widgetTypes';

import { useWidgetSource } from './useWidgetSource';

/** Returns today's content of the widget `name`, or `null` while it loads. */
export function useWidgetContent(name: WidgetName): WidgetContent | null {
  const source = useWidgetSource();
  const [content, setContent] = useState<WidgetContent | null>(null);

  useEffect(() => {
    let isCurrent = true;
    void source.loadContent(name).then((loadedContent) => {
      if (isCurrent) setContent(loadedContent);
    });
    return () => {
      isCurrent = false;
    };
  }, [source, name]);

  return content;
}
