import {observer} from 'mobx-react';
import {useStore} from '../../components/app_context';
import Text from '../../components/text';

export default observer(function Brief({route}) {
  const brief = useStore().briefs.getBrief(route.params.briefId);
  return <Text variant="title">{brief?.title}</Text>;
});
