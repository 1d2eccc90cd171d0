import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const MAIN_ACTIVITY = `package com.formline.app

class MainActivity : ReactActivity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(null)
  }
}`;

/** Applies `plugin`, runs its mod `modName` on `modResults`, and resolves the modified results. */
export async function runPluginMod(plugin, { platform, modName, modResults, platformProjectRoot }) {
  const config = plugin({ name: 'Formline', slug: 'formline', scheme: 'formline' });
  const modRequest = { platform, modName, platformProjectRoot };
  return (await config.mods[platform][modName]({ ...config, modResults, modRequest })).modResults;
}

/** Resolves the Kotlin source `contents` after `plugin` has edited it. */
export async function applyMainActivityPlugin(plugin, contents = MAIN_ACTIVITY) {
  const modInput = { platform: 'android', modName: 'mainActivity', modResults: { contents } };
  return (await runPluginMod(plugin, modInput)).contents;
}

/** Resolves the text that `plugin` writes to `relativePath` under android/. */
export async function readGeneratedAndroidFile(plugin, relativePath) {
  const platformProjectRoot = fs.mkdtempSync(path.join(os.tmpdir(), 'formline-plugin-'));
  try {
    await runPluginMod(plugin, { platform: 'android', modName: 'dangerous', platformProjectRoot });
    return fs.readFileSync(path.join(platformProjectRoot, relativePath), 'utf8');
  } finally {
    fs.rmSync(platformProjectRoot, { recursive: true });
  }
}
