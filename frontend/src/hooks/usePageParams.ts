import {
  CommonActions,
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from "@react-navigation/native";
import { useCallback } from "react";
import type { OfficeParams, PageParams } from "@/navigation/params";

type Params = NonNullable<PageParams>;

const none: Params = {};

/** The page's filters and open record, which live in the URL. Setting one to "" or undefined removes it. */
export function usePageParams(): [Params, (change: Params) => void] {
  const navigation = useNavigation<NavigationProp<OfficeParams>>();
  const { key, params = none } = useRoute<RouteProp<OfficeParams>>();
  const setParams = useCallback(
    (change: Params) => {
      // `setParams` would leave a removed one in the URL as "undefined".
      navigation.dispatch(({ routes }) => {
        const merged = {
          ...routes.find((route) => route.key === key)?.params,
          ...change,
        };
        const kept = Object.entries(merged).filter(([, value]) => value);
        return CommonActions.replaceParams(Object.fromEntries(kept));
      });
    },
    [navigation, key],
  );
  return [params, setParams];
}

export function useOpenPage(): (
  page: keyof OfficeParams,
  params?: Params,
) => void {
  const navigation = useNavigation<NavigationProp<OfficeParams>>();
  return useCallback(
    (page, params) => navigation.navigate(page, params),
    [navigation],
  );
}
