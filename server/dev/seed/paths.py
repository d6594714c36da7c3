from pathlib import Path

SAMPLE_DIRECTORY = Path(__file__).parents[3] / "dev"
ACCOUNTS_PATH = SAMPLE_DIRECTORY / "accounts.json"
FLOOR_PLAN_DIRECTORY = SAMPLE_DIRECTORY / "floor-plans"
