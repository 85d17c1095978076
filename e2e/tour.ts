/** Walks from a fresh install through every screen, in one language, and ends on the systems list. */
export async function tour(app, words, visit) {
  const { common, overview, documents } = words;
  async function look(name, open, leave) {
    await app.tap(open);
    await visit(name);
    await app.tap(leave);
  }

  await app.button(words.systems.create).waitFor();
  await visit("empty");
  await look("settings", words.settings.title, common.back);
  await look("library", words.library.title, common.back);
  await look("quick-check", words.systems.quickCheck, common.close);
  await app.tap(words.systems.example);
  await app.button(words.example.fridge).waitFor();
  await visit("loads");
  await look("main-cable", words.mainCable.title, common.close);

  await app.tap(words.example.block);
  await visit("block-editor");
  await look("block-loads", words.blockEditor.chooseLoads, common.close);
  await app.tap(common.close);
  await app.tap(words.loads.add);
  await app.tap(words.devices.title);
  await visit("devices");
  await app.confirm(common.close);
  await app.tap(common.close);

  await app.tap(words.systemEditor.editTitle);
  await app.tap(common.more);
  await visit("system-editor");
  await app.tap(common.close);

  await app.tap(words.example.fridge);
  await visit("load-editor");
  await app.tap(new RegExp(words.working.open.slice(0, -2)));
  await visit("working");
  await app.confirm(common.close);
  await app.tap(common.more);
  await app.tap(words.loadEditor.fuseComponent);
  await visit("picker");
  await app.confirm(common.close);
  await app.fill({
    [`${words.loadEditor.current} (A)`]: 400,
    [words.loadEditor.hours]: 25,
  });
  await app.tap(common.save);
  await visit("load-errors");
  await app.tap(common.close);
  await visit("dialog");
  await app.confirm(common.discard);

  await app.tab(overview.tabs.batteries);
  await visit("planner");
  for (const fold of [
    words.planner.conditions.title,
    words.planner.why,
    words.planner.compare.title,
    words.planner.runtime.title,
  ]) {
    await app.tap(fold);
  }
  await visit("planner-open");
  await look("battery-editor", words.planner.add, common.close);
  await look("two-days", words.days.add, common.close);
  await app.tab(overview.tabs.chargers);
  await visit("chargers");
  await look("charger-editor", words.chargerType.dcdc, common.close);
  await app.tab(overview.tabs.summary);
  await visit("summary");
  await look("diagram", documents.diagram, common.back);
  await look("parts", documents.parts, common.back);
  await app.tap(common.back);
  await visit("systems");
}
