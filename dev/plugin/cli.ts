import { runScript } from '../run-script';
import { parsePluginOptions } from './options';
import { startPluginInTerminal } from './terminal';

void runScript((args) => startPluginInTerminal(parsePluginOptions(args)));
