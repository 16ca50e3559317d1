import { selectionAsync } from "expo-haptics";
import { MAX_TRACKED_ASSETS } from "../../../../contract/limits";
import Copy from "../../../shared/components/basics/Copy";
import { Pressable, View } from "../../../shared/components/basics/elements";
import Icon from "../../../shared/components/basics/Icon";
import IconButton from "../../../shared/components/controls/IconButton";
import Section from "../../../shared/components/layout/Section";
import { DraggableList, Sheet } from "../../../shared/components/gestures";
import Touch from "../../../shared/components/basics/Touch";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import { useConfigQuery } from "../../../shared/queries/configQuery";
import { saveAssets } from "../stores/assetsStore";
import AssetName from "./AssetName";

function TrackedRow({ asset, assets, drag, isDragged }) {
  const { t } = useLocale();
  const others = assets.filter((each) => each.symbol !== asset.symbol);
  const moveTo = (order) => saveAssets([...others.slice(0, order), asset, ...others.slice(order)]);
  const values = { name: asset.name };
  return (
    <View
      className={`min-h-14 flex-row flex-wrap items-center justify-end px-2 py-1.5 ${isDragged ? "bg-fill" : "bg-page"}`}
    >
      <View className="shrink grow basis-scaled-128 flex-row items-center">
        {/* The arrows do the same for those who cannot drag. */}
        <Pressable
          testID={`drag-${asset.symbol}`}
          aria-hidden
          tabIndex={-1}
          onPressIn={drag}
          className="h-11 w-11 items-center justify-center"
        >
          <Icon name="grip" size={20} tone="faint" />
        </Pressable>
        <AssetName asset={asset} />
      </View>
      <View className="flex-row">
        <IconButton
          icon="up"
          label={t("markets.moveUp", values)}
          disabled={asset.order === 0}
          onPress={() => moveTo(asset.order - 1)}
        />
        <IconButton
          icon="down"
          label={t("markets.moveDown", values)}
          disabled={asset.order === others.length}
          onPress={() => moveTo(asset.order + 1)}
        />
        <IconButton
          icon="trash"
          tone="muted"
          label={t("markets.remove", values)}
          onPress={() => saveAssets(others)}
        />
      </View>
    </View>
  );
}

function Catalogue({ assets }) {
  const { t } = useLocale();
  const { assetCatalogue } = useConfigQuery().config;
  const isFull = assets.length >= MAX_TRACKED_ASSETS;
  const untracked = assetCatalogue.filter(
    ({ symbol }) => !assets.some((each) => each.symbol === symbol),
  );
  if (!untracked.length) return null;
  return (
    <View className="px-margin pb-8 pt-4">
      <Section title={t("markets.addTitle", { used: assets.length, limit: MAX_TRACKED_ASSETS })}>
        {isFull && <Copy variant="small">{t("markets.full", { limit: MAX_TRACKED_ASSETS })}</Copy>}
        {untracked.map((asset) => (
          <Touch
            key={asset.symbol}
            aria-label={t("markets.add", { name: `${asset.symbol} ${asset.name}` })}
            disabled={isFull}
            onPress={() => saveAssets([...assets, asset])}
            className="flex-row items-center"
          >
            <AssetName asset={asset} />
            <Icon name="plus" tone="accent" />
          </Touch>
        ))}
      </Section>
    </View>
  );
}

export default function EditAssetsSheet({ assets, onClose }) {
  const { t } = useLocale();
  return (
    <Sheet title={t("markets.edit")} onClose={onClose} scrolls={false}>
      <DraggableList
        data={assets}
        keyExtractor={(asset) => asset.symbol}
        containerStyle={{ flex: 1 }}
        // Leaves a plain swipe to the list's own scrolling.
        activationDistance={12}
        onDragBegin={() => selectionAsync()}
        onDragEnd={({ data }) => saveAssets(data)}
        renderItem={({ item, drag, isActive }) => (
          <TrackedRow asset={item} assets={assets} drag={drag} isDragged={isActive} />
        )}
        ListFooterComponent={<Catalogue assets={assets} />}
      />
    </Sheet>
  );
}
