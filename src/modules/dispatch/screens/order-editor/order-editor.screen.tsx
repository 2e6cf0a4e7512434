import { orderContentSchema, toVietnamDate, type OrderContent } from '@kilopost/domain';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import type { ScreenProps, StackParams } from '../../../../core/route-params';
import { Header } from '../../../../shared/components/header.component';
import { Screen } from '../../../../shared/components/screen.component';
import { useValidatedForm } from '../../../../shared/hooks/use-validated-form';
import { QueryFallback } from '../../../../shared/query/query-states.component';
import { useOrderQuery } from '../../dispatch.repository';
import type { EditorStackParams } from '../../editor-route-params';
import { createInitialContent, type EditorSource } from '../../order-content';
import { OrderFormScreen } from '../order-form/order-form.screen';
import { SiteSearchScreen } from '../site-search/site-search.screen';
import { StopFormScreen } from '../stop-form/stop-form.screen';
import { StopPositionScreen } from '../stop-position/stop-position.screen';

const Stack = createNativeStackNavigator<EditorStackParams>();

/** Narrows the input type: unlike a request, the form always holds every field. */
const orderFormSchema = z.preprocess((content: OrderContent) => content, orderContentSchema);

/** Holds the form above the editor's screens, so that each of them can change it. */
function EditorStack({ source }: { source?: EditorSource }): ReactElement {
  const { t } = useTranslation();
  const [initialContent] = useState(() => createInitialContent(source, toVietnamDate(new Date())));
  const form = useValidatedForm(orderFormSchema, initialContent, {
    customerName: t('dispatch.editor.customerRequired'),
    plannedDate: t('dispatch.editor.plannedDateInvalid'),
  });

  return (
    <FormProvider {...form}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenListeners={{ blur: () => Keyboard.dismiss() }}
      >
        <Stack.Screen name="OrderForm">{() => <OrderFormScreen source={source} />}</Stack.Screen>
        <Stack.Screen name="SiteSearch" component={SiteSearchScreen} />
        <Stack.Screen name="StopForm" component={StopFormScreen} />
        <Stack.Screen
          name="StopPosition"
          component={StopPositionScreen}
          options={{ gestureEnabled: false }}
        />
      </Stack.Navigator>
    </FormProvider>
  );
}

function PrefilledEditor({ mode, orderId }: NonNullable<StackParams['OrderEditor']>): ReactElement {
  const { t } = useTranslation();
  const query = useOrderQuery(orderId, { staleTime: 'static' });
  if (query.data) return <EditorStack source={{ mode, order: query.data }} />;

  const title = t(mode === 'edit' ? 'dispatch.editor.editTitle' : 'dispatch.newOrder');
  return (
    <Screen header={<Header title={title} leading="close" />}>
      <QueryFallback query={query} />
    </Screen>
  );
}

export function OrderEditorScreen({ route }: ScreenProps<'OrderEditor'>): ReactElement {
  return route.params ? <PrefilledEditor {...route.params} /> : <EditorStack />;
}
