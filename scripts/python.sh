#!/bin/sh
# Runs the Python of the server's virtual environment, in server/.
cd "$(dirname "$0")/../server" || exit

if [ ! -x .venv/bin/pindesk ]; then
  echo "The server's packages are not installed. Run: poetry -C server install" >&2
  exit 1
fi

exec .venv/bin/python -u "$@"
