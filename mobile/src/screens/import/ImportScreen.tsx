import { ColumnsPage } from './ColumnsPage';
import { DateOrderPage } from './DateOrderPage';
import { PreviewPage } from './preview/PreviewPage';
import { StartPage } from './StartPage';
import { useImportFlow } from './useImportFlow';
import { YearPage } from './YearPage';

export function ImportScreen() {
  const flow = useImportFlow();
  if (!flow.reading) {
    return <StartPage flow={flow} />;
  }
  const { outcome, answers } = flow.reading;
  if (!('ask' in outcome)) {
    return (
      <PreviewPage
        // Other columns can give other jobs, which need a fresh form.
        key={answers.columns?.join()}
        flow={flow}
        reading={{ ...flow.reading, outcome }}
      />
    );
  }
  switch (outcome.ask) {
    case 'dateOrder':
      return <DateOrderPage flow={flow} question={outcome} />;
    case 'year':
      return <YearPage flow={flow} question={outcome} />;
    case 'columns':
      return (
        <ColumnsPage
          flow={flow}
          columns={outcome.columns}
          wasRefused={answers.columns !== undefined}
          onDone={columns => flow.answer({ columns })}
        />
      );
  }
}
