import { useEffect, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { TouchPace } from '../../components/TouchPace';
import { previewWidthOf } from '../../reports/layout/pageStyle';
import { piecesOf, type Report } from '../../reports/layout/report';
import { reportFailure } from '../../stores/device/failures';
import { previewOf } from '../../stores/reports/reports';
import { PageViewer } from './PageViewer';

/** A long report is shown a few pages at a time, so that it opens as quickly as a short one. */
const PAGES_AT_ONCE = 10;

export function Preview({ report }: { readonly report: Report }) {
  const [turned, setTurned] = useState({ report, from: 0 });
  const [html, setHtml] = useState<string>();
  const count = piecesOf(report).length;
  const noun = report.handouts ? 'Reports' : 'Pages';
  const from = turned.report === report ? turned.from : 0;
  const to = Math.min(count, from + PAGES_AT_ONCE);

  useEffect(() => {
    previewOf(report, from, to).then(setHtml, reportFailure);
  }, [report, from, to]);

  return (
    <>
      {html ? (
        <PageViewer title="Report preview" html={html} width={previewWidthOf(report.paper)} />
      ) : (
        <ActivityIndicator aria-label="Drawing the pages" className="flex-1" />
      )}
      {count > PAGES_AT_ONCE && (
        <View className="flex-row items-center justify-center">
          <TouchPace value="repeat Pages">
            <IconButton
              icon="chevron-left"
              label="Earlier pages"
              disabled={from === 0}
              onPress={() => setTurned({ report, from: from - PAGES_AT_ONCE })}
            />
            <Text color="muted">{`${noun} ${from + 1} to ${to} of ${count}`}</Text>
            <IconButton
              icon="chevron-right"
              label="Later pages"
              disabled={to === count}
              onPress={() => setTurned({ report, from: to })}
            />
          </TouchPace>
        </View>
      )}
    </>
  );
}
