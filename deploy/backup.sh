#!/bin/sh
# Keeps a backup for each day of the week in the given folder. Last week's goes only once today's is whole.
set -eu
today="${1:?Name the folder for the backups}/day-$(date +%u)"
rm -rf "$today.new"
game-classifieds backup "$today.new"
rm -rf "$today"
mv "$today.new" "$today"
